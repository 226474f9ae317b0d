// React reads this global when its renderer loads, so a test imports this module first.
globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  rendererCount: 0,
  inject() {
    return ++this.rendererCount;
  },
};
