import { Router } from 'express';

export function createMosqueTimeRouter() {
  return Router();
}
