import { Router } from 'express';

export function createOwnershipRouter() {
  return Router();
}
