const box = (height) => () => ({ x: 0, y: 0, width: 390, height });

module.exports = {
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: box(800),
  measureFirstChildLayout: box(800),
  measureItemLayout: box(100),
};
