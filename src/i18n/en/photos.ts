export const photos = {
  photo: 'Photo',
  remove: 'Remove photo',
  view: 'View photo',
  camera: 'Camera',
  gallery: 'Gallery',
  full: 'A record holds up to {{maxCount}} photos.',
  unavailable:
    'Photos are unavailable. The record still saves without one. Allow access in the phone’s settings to add photos.',
  photos: 'Photos',
} as const;
