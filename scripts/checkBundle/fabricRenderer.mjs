import { DISPLAY, createGenericObject } from './nativeModules.mjs';

const INSETS_EVENT = {
  frame: { x: 0, y: 0, width: DISPLAY.width, height: DISPLAY.height },
  insets: { top: 24, right: 0, bottom: 24, left: 0 },
};

function listViewNames(node) {
  return [node.viewName, ...node.children.flatMap(listViewNames)];
}

/** A Fabric UI manager that keeps only the tree of view names. */
export function createFabricRenderer({ setTimeout }) {
  let committedNodes = [];
  let dispatchEvent;

  function createNode(_tag, viewName, _rootTag, _props, instanceHandle) {
    // The provider renders no children until it receives the insets.
    if (viewName === 'RNCSafeAreaProvider') {
      setTimeout(() =>
        dispatchEvent(instanceHandle, 'topInsetsChange', INSETS_EVENT),
      );
    }
    return { viewName, children: [] };
  }

  const cloneNode = node => ({ ...node, children: [...node.children] });
  const cloneWithoutChildren = node => ({ ...node, children: [] });
  return {
    uiManager: createGenericObject({
      createNode,
      registerEventHandler: handler => {
        dispatchEvent = handler;
      },
      cloneNodeWithNewProps: cloneNode,
      cloneNodeWithNewChildren: cloneWithoutChildren,
      cloneNodeWithNewChildrenAndProps: cloneWithoutChildren,
      appendChild: (parent, child) => parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (nodes, node) => nodes.push(node),
      completeRoot: (_rootTag, nodes) => {
        committedNodes = nodes;
      },
    }),
    listCommittedViewNames: () => committedNodes.flatMap(listViewNames),
  };
}
