/** The part of react-native-sound that the app uses. Loading completes on finishLoading. */
export function createFakeSoundLibrary() {
  const sounds = [];
  let currentCategory = null;

  class Sound {
    static MAIN_BUNDLE = "/bundle";
    static setCategory(category) {
      currentCategory = category;
    }

    category = currentCategory;
    state = "loading";
    volume = 1;
    loopCount = 0;

    constructor(file, basePath, onLoad) {
      this.path = `${basePath}/${file}`;
      this.onLoad = onLoad;
      sounds.push(this);
    }
    isLoaded() {
      return this.state === "paused" || this.state === "playing";
    }
    // The library ignores each call on a sound that is not loaded.
    updateIfLoaded(fields) {
      return this.isLoaded() ? Object.assign(this, fields) : this;
    }
    play(onEnd) {
      return this.updateIfLoaded({ state: "playing", onEnd });
    }
    pause() {
      return this.updateIfLoaded({ state: "paused" });
    }
    release() {
      return this.updateIfLoaded({ state: "released" });
    }
    setVolume(volume) {
      return this.updateIfLoaded({ volume });
    }
    setNumberOfLoops(loopCount) {
      return this.updateIfLoaded({ loopCount });
    }
    getCurrentTime(callback) {
      if (this.isLoaded()) {
        const isPlaying = this.state === "playing";
        queueMicrotask(() => callback(0, isPlaying));
      }
    }
  }

  return {
    Sound,
    sounds,
    getPlayingSounds: () => sounds.filter(({ state }) => state === "playing"),
    finishLoading(error = null) {
      for (const sound of sounds.filter(({ state }) => state === "loading")) {
        sound.state = error ? "failed" : "paused";
        sound.onLoad(error);
      }
    },
  };
}
