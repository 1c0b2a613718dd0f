import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { RootStackParamList } from './routes';

/** For example, `sahabulteni://announcements/ID` opens that announcement above the tabs. */
export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: ['sahabulteni://'],
  // Query parameters would reach the screens as unvalidated route parameters.
  getStateFromPath: (path, options) => getStateFromPath(path.replace(/\?.*/, ''), options),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Feed: 'feed', Courses: 'courses', Calendar: 'calendar', Library: 'library', More: 'more' },
      },
      AnnouncementDetail: 'announcements/:announcementId',
      Referee: 'referee',
      Saved: 'saved',
      Federations: 'federations',
      Search: 'search',
      FederationDocuments: 'library/:federationId',
      DocumentViewer: 'documents/:documentId',
      Licence: 'licence',
      Reminders: 'reminders',
      Paywall: 'premium',
      Settings: 'settings',
      SourceStatus: 'sources',
      Privacy: 'privacy',
    },
  },
};
