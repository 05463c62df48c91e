// Every stretch of some texts, as a tree with one level for each UTF-16 unit. A node is
// {stretch, starts}: where in `joined` its stretch begins. Its children are made at its first visit,
// so only the branches that are searched cost anything. No text may hold a line break.
export const createTextTree = (texts) => {
  const joined = `${texts.join("\n")}\n`;
  const root = { stretch: "", starts: null, children: null };

  const branch = ({ stretch, starts }) => {
    const children = new Map();
    for (let index = 0; index < (starts ?? joined).length; index++) {
      const start = starts ? starts[index] : index;
      const unit = joined.charCodeAt(start + stretch.length);
      const child = children.get(unit);
      if (child) child.starts.push(start);
      else {
        const longer = stretch + String.fromCharCode(unit);
        children.set(unit, { stretch: longer, starts: [start], children: null });
      }
    }
    children.delete("\n".charCodeAt(0));
    return children;
  };

  const childrenOf = (node) => (node.children ??= branch(node));

  // The node of a stretch followed by `text`, if there is one.
  const follow = (from, text) => {
    let node = from;
    for (let at = 0; node && at < text.length; at++)
      node = childrenOf(node).get(text.charCodeAt(at));
    return node;
  };

  let textAt;
  const numberTexts = () => {
    const numbers = new Uint32Array(joined.length);
    let start = 0;
    texts.forEach(({ length }, index) => numbers.fill(index, start, (start += length + 1)));
    return numbers;
  };

  // Calls `visit` with the index of each text that holds the stretch, as often as it does.
  const forEachHolding = (stretch, visit) => {
    textAt ??= numberTexts();
    follow(root, stretch)?.starts.forEach((start) => visit(textAt[start]));
  };

  return { joined, root, childrenOf, follow, forEachHolding };
};
