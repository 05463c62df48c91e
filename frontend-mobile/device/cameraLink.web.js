// The manifest's shortcut. Its address is put back, so that a reload opens Home.
export const watchCameraLink = (onOpen) => {
  if (location.pathname !== "/camera") return;
  history.replaceState(null, "", "/");
  onOpen();
};
