import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthStackParamList = {
  Welcome: undefined;
  SignInCode: { email: string };
};

export type TabParamList = {
  Home: undefined;
  Calendar: undefined;
  Records: undefined;
  Medicines: undefined;
  Money: undefined;
};

/** An editor edits the record whose id it is given, and otherwise creates one. */
export type MainStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  CycleList: undefined;
  CycleEditor: { cycleId?: string } | undefined;
  CycleComparison: undefined;

  VisitEditor: { visitId?: string; cycleId?: string; date?: string };
  IvfRecordEditor: { ivfRecordId?: string; cycleId?: string; date?: string };
  TransferEditor: { cycleId?: string; date?: string; calendarEventId?: string; embryoId?: string };
  PregnancyTestEditor: { pregnancyTestId?: string; cycleId?: string; date?: string };
  CalendarEventEditor: { calendarEventId?: string; cycleId?: string; date?: string };

  MedicationPlan: { planId: string };
  MedicationPlanEditor: { planId?: string; cycleId?: string } | undefined;
  Dose: { doseId: string };
  OverdueDoses: undefined;

  CostEditor: { costId?: string; cycleId?: string } | undefined;
  CostList: { cycleId?: string } | undefined;
  ClaimEditor: { claimId?: string } | undefined;
  DeductionList: undefined;

  Partner: undefined;
  Join: { code?: string } | undefined;
  Settings: undefined;
  Privacy: undefined;
  Subscription: undefined;
  UnsavedChanges: undefined;
};

export type AuthScreenProps<Name extends keyof AuthStackParamList> = NativeStackScreenProps<
  AuthStackParamList,
  Name
>;

export type MainScreenProps<Name extends keyof MainStackParamList> = NativeStackScreenProps<
  MainStackParamList,
  Name
>;
