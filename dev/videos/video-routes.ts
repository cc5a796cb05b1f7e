import { Hono } from 'hono';

export const videoRoutes = new Hono();
