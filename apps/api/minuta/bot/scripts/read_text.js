// Evaluated in the call's tab. Returns the visible text that is inside includedSelector and
// outside excludedSelector.
(root, { includedSelector, excludedSelector }) => {
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const texts = [];
  while (walker.nextNode()) {
    const element = walker.currentNode.parentElement;
    if (
      element.closest(includedSelector) &&
      !element.closest(excludedSelector) &&
      element.checkVisibility({ visibilityProperty: true })
    ) {
      texts.push(walker.currentNode.data);
    }
  }
  return texts.join(' ');
};
