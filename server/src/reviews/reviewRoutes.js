import { Router } from 'express';

export function createReviewRouter() {
  return Router();
}
