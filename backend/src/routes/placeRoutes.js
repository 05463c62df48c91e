import { Router } from "express";

export const createPlaceRoutes = (_context) => Router();
