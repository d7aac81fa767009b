import { Router } from 'express';

export function createPageRouter() {
  return Router();
}
