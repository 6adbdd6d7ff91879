import type { ContactService } from './contact/types';
import type { DeviceService } from './device/types';
import type { DocumentService } from './documents/types';
import type { ShippingService } from './shipping/types';
import type { KeyValueStorage } from './storage/types';

/** Everything outside the app that it talks to. An entry point builds these and hands them in. */
export interface Services {
  contact: ContactService;
  device: DeviceService;
  documents: DocumentService;
  /** Null when the build has no server to ask. */
  shipping: ShippingService | null;
  storage: KeyValueStorage;
}
