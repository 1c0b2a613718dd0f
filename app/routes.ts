import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DocumentKind } from '../domain/document';
import type { SourceJob } from '../domain/sourceStatus';
import type { AnnouncementFilter } from '../lib/feed/feedSelection';

export type TabParamList = {
  Feed: { filter?: AnnouncementFilter } | undefined;
  Courses: undefined;
  Calendar: { eventId?: string } | undefined;
  Library: undefined;
  More: undefined;
};
export type TabName = keyof TabParamList;

export type RootStackParamList = {
  Onboarding: undefined;
  OnboardingNotifications: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AnnouncementDetail: { announcementId: string };
  Referee: undefined;
  Saved: undefined;
  Federations: undefined;
  Search: undefined;
  FederationDocuments: { federationId: string; kind?: DocumentKind };
  DocumentViewer: {
    documentId: string;
    tab?: 'file' | 'text' | 'changes';
    pageNumber?: number;
    query?: string;
  };
  Licence: undefined;
  LicenceForm: undefined;
  Reminders: undefined;
  /** `federationId` is the star that a successful purchase completes. */
  Paywall: { federationId?: string } | undefined;
  Settings: undefined;
  SourceStatus: { job?: SourceJob } | undefined;
  Privacy: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
export type TabScreenProps<Name extends TabName> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<'Tabs'>
>;
