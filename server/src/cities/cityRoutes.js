import { Router } from 'express';

export function createCityRouter() {
  return Router();
}
