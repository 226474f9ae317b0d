/** The fiber flag that React sets when it has called a component. */
const PERFORMED_WORK_FLAG = 1;

/** Returns the components of the subtree that rendered in the last commit. */
function findRenders(fiber, hasRenderedAncestor = false) {
  const hasRendered =
    typeof fiber.type === "function" &&
    (fiber.flags & PERFORMED_WORK_FLAG) !== 0;
  const renders = hasRendered
    ? [{ name: fiber.type.name, isOutermost: !hasRenderedAncestor }]
    : [];
  // A subtree that React skipped keeps its child fibers, whose flags are stale.
  if (fiber.child !== fiber.alternate?.child) {
    for (let child = fiber.child; child; child = child.sibling) {
      renders.push(...findRenders(child, hasRenderedAncestor || hasRendered));
    }
  }
  return renders;
}

/** Records each component render that the action causes. */
export async function recordRenders(action) {
  const hook = globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__;
  if (!hook?.rendererCount) {
    throw new Error("devToolsHook must be imported before the test renderer");
  }
  const renders = [];
  hook.onCommitFiberRoot = (_, root) =>
    renders.push(...findRenders(root.current));
  await action();
  delete hook.onCommitFiberRoot;

  return {
    counts: countByName(renders),
    /** Omits each component that rendered below another one in the same commit. */
    outermostCounts: countByName(
      renders.filter((render) => render.isOutermost),
    ),
  };
}

function countByName(renders) {
  const counts = {};
  for (const { name } of renders) {
    counts[name] = (counts[name] ?? 0) + 1;
  }
  return counts;
}
