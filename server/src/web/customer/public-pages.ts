import { Router } from 'express';
import type { Dependencies } from '../../dependencies.ts';

export function createPublicRouter(_dependencies: Dependencies): Router {
  return Router();
}
