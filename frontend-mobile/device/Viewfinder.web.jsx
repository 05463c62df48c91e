import { useEffect, useImperativeHandle, useRef, useState } from "react";

import { encodeFrame } from "@/device/imaging.web";

// Just enough for a full-size photo either way up. The browser scales a larger sensor down.
const BACK_CAMERA = { facingMode: "environment", width: 2144, height: 1608 };
const VIDEO_STYLE = { position: "absolute", width: "100%", height: "100%", objectFit: "cover" };

const stop = (stream) => stream.getTracks().forEach((track) => track.stop());

// Chromium can announce a first frame that it cannot hand over yet.
const whenMoving = (video, then) =>
  video.requestVideoFrameCallback(() => (video.currentTime > 0 ? then() : whenMoving(video, then)));

// Rises whenever the user changes the camera's permission in the browser's own settings.
const usePermissionChanges = () => {
  const [changes, setChanges] = useState(0);
  useEffect(() => {
    const watched = navigator.permissions.query({ name: "camera" }).catch(() => ({}));
    const listen = (onchange) => watched.then((status) => Object.assign(status, { onchange }));
    listen(() => setChanges((count) => count + 1));
    return () => void listen(null);
  }, []);
  return changes;
};

// expo-camera's web view streams 640×480, mirrors it, and encodes a shot on the main thread.
export const Viewfinder = ({ ref, isTorchOn, onStatus }) => {
  const video = useRef(null);
  const permissionChanges = usePermissionChanges();

  useEffect(() => {
    let isCurrent = true;
    const opening = navigator.mediaDevices.getUserMedia({ video: BACK_CAMERA });
    onStatus("starting");
    opening.then(
      (stream) => isCurrent && (video.current.srcObject = stream),
      ({ name }) => isCurrent && onStatus(name === "NotAllowedError" ? "denied" : "unavailable"),
    );
    return () => {
      isCurrent = false;
      opening.then(stop, () => {});
    };
  }, [permissionChanges, onStatus]);

  // A camera with no torch passes over an "advanced" wish or refuses it.
  useEffect(() => {
    const [track] = video.current.srcObject?.getVideoTracks() ?? [];
    track?.applyConstraints({ advanced: [{ torch: isTorchOn }] }).catch(() => {});
  }, [isTorchOn]);

  useImperativeHandle(ref, () => ({
    capture: async () => {
      const { videoWidth, videoHeight } = video.current;
      const file = await encodeFrame(new VideoFrame(video.current));
      return { file, pixels: videoWidth * videoHeight };
    },
  }));

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      onLoadedData={({ target }) => whenMoving(target, () => onStatus("ready"))}
      style={VIDEO_STYLE}
    />
  );
};
