import type { HealthStore } from '../ports/health-store';

/** Each system has its own implementation file, so that neither bundle loads the other system's library. */
export function createNativeHealthStore(): HealthStore;
