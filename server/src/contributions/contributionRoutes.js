import { Router } from 'express';

export function createContributionRouter() {
  return Router();
}
