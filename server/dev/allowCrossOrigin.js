import cors from 'cors';
import express from 'express';

/** The browser preview runs on another port than the API. A phone needs no CORS. */
export function allowCrossOrigin(app) {
  return express()
    .disable('x-powered-by')
    .use(cors({ exposedHeaders: ['ETag'] }), app);
}
