import { AppError } from "@/utils/errors";

// Waits for a Comlink call to a photo worker, which would never settle if the script cannot load.
export const replyOf = (worker, call) =>
  new Promise((resolve, reject) => {
    const fail = () => reject(new AppError("photo_tools_missing"));
    worker.addEventListener("error", fail);
    call
      // Comlink passes on only an error's name and message.
      .then(resolve, ({ name, message }) =>
        reject(new AppError(name === "AppError" ? message : "photo_unreadable")),
      )
      .finally(() => worker.removeEventListener("error", fail));
  });
