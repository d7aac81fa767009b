import { Camera } from 'expo-camera';
import BarcodeCamera from './BarcodeCamera.js';
import { toPermissionStatus } from './permissionStatus.js';

export const camera = {
  BarcodeCamera,

  /** Never prompts. */
  getPermissionStatus: async () => toPermissionStatus(await Camera.getCameraPermissionsAsync()),

  requestPermission: async () => toPermissionStatus(await Camera.requestCameraPermissionsAsync()),
};
