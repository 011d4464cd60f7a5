import { Router } from 'express';
import type { Dependencies } from '../../dependencies.ts';

export function createConsoleRouter(_dependencies: Dependencies): Router {
  return Router();
}
