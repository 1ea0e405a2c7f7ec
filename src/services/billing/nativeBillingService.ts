import { requireNativeModule } from 'expo';
import type { CommandService } from '../backend/CommandService';
import type { ErrorReporter } from '../errorReporter/ErrorReporter';
import type { BillingService } from './BillingService';
import { createBillingService } from './createBillingService';
import type { StoreBillingModule } from './StoreBillingModule';

export function createNativeBillingService(
  commands: CommandService,
  errorReporter: ErrorReporter,
): BillingService {
  return createBillingService(
    requireNativeModule<StoreBillingModule>('StoreBilling'),
    commands,
    errorReporter,
  );
}
