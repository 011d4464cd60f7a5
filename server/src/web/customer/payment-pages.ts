import { Router } from 'express';
import type { Dependencies } from '../../dependencies.ts';

export function createPaymentRouter(_dependencies: Dependencies): Router {
  return Router();
}
