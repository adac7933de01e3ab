// Import this file before the adapter under test.
import type { PhoneEventsModule } from '@/modules/phone-events';

export const mockPhoneEventsModule = {
  registerSyncTask: jest.fn(),
  listEvents: jest.fn(),
  acknowledgeEvents: jest.fn(),
  isCallActive: jest.fn(),
  listCallLogEntries: jest.fn(),
  findContactName: jest.fn(),
  getSimRegion: jest.fn(),
  getUtcOffsetMs: jest.fn(),
  getPermission: jest.fn(),
  requestPermission: jest.fn(),
  addListener: jest.fn(),
} satisfies PhoneEventsModule;

jest.mock('expo', () => ({
  registerRootComponent: jest.fn(),
  requireNativeModule: () => mockPhoneEventsModule,
}));
