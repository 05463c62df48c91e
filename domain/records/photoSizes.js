export const PHOTO_SIZES = {
  photo: { width: 1600, height: 1200 },
  thumbnail: { width: 400, height: 300 },
};

export const JPEG_QUALITY = 0.8;
