import { Router } from 'express';

export function createScanRouter() {
  return Router();
}
