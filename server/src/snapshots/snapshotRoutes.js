import { Router } from 'express';

export function createSnapshotRouter() {
  return Router();
}
