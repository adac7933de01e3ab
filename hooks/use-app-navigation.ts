import { useNavigation } from '@react-navigation/native';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { CallFilter } from '@/lib/calls/call-filter';
import type { TagKind } from '@/lib/tags/tag';
import type { DateRange } from '@/lib/time/local-time';

export type TabParamList = {
  Calls: undefined;
  Reports: undefined;
  Tags: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Setup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CallDetail: { callId: string };
  ManualEntry: undefined;
  Review: undefined;
  FilteredCalls: { title: string; subtitle: string; filter: CallFilter };
  Client: { tagId: string };
  TagForm: { tagId: string } | { kind: TagKind };
  Export: { dateRange: DateRange } | undefined;
  CallTracking: undefined;
  WorkHours: undefined;
  ExcludedContacts: undefined;
  Backup: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export function useAppNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation();
}
