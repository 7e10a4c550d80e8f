import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Routes that both the People and the History stack hold. */
export type EpisodeRoutes = {
  Timeline: { episodeId: string };
  Report: { profileId?: string; episodeId?: string };
};

export type PeopleRoutes = EpisodeRoutes & {
  People: undefined;
  /** Without `profileId`, the form adds a person. */
  ProfileForm: { profileId?: string };
  Dashboard: { profileId: string };
};

export type HistoryRoutes = EpisodeRoutes & {
  History: undefined;
};

export type SettingsRoutes = {
  Settings: undefined;
  Strengths: undefined;
  Backup: undefined;
  GetHelp: undefined;
  DoseRules: undefined;
};

export type TabRoutes = {
  PeopleTab: NavigatorScreenParams<PeopleRoutes> | undefined;
  HistoryTab: NavigatorScreenParams<HistoryRoutes> | undefined;
  SettingsTab: NavigatorScreenParams<SettingsRoutes> | undefined;
};

export type RootRoutes = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
};

export type EpisodeScreenProps<Name extends keyof EpisodeRoutes> =
  NativeStackScreenProps<EpisodeRoutes, Name>;

export type PeopleScreenProps<Name extends keyof PeopleRoutes> =
  NativeStackScreenProps<PeopleRoutes, Name>;

export type HistoryScreenProps<Name extends keyof HistoryRoutes> =
  NativeStackScreenProps<HistoryRoutes, Name>;

export type SettingsScreenProps<Name extends keyof SettingsRoutes> =
  NativeStackScreenProps<SettingsRoutes, Name>;
