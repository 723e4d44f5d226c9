import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import { ScreenFocusProvider } from '../context/ScreenFocusProvider';
import { AboutScreen } from '../screens/about/AboutScreen';
import { AttachmentViewerScreen } from '../screens/attachments/AttachmentViewerScreen';
import { CopyScheduleScreen } from '../screens/copy/CopyScheduleScreen';
import { EventDetailScreen } from '../screens/detail/EventDetailScreen';
import { EventEditorScreen } from '../screens/editor/EventEditorScreen';
import { CalendarImportScreen } from '../screens/exchange/CalendarImportScreen';
import { ManageGenresScreen } from '../screens/genres/ManageGenresScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { EventCameraScreen } from '../screens/photos/EventCameraScreen';
import { PhotoViewerScreen } from '../screens/photos/PhotoViewerScreen';
import { PlacesScreen } from '../screens/places/PlacesScreen';
import { PlaceVisitsScreen } from '../screens/places/PlaceVisitsScreen';
import { RouteMapScreen } from '../screens/route/RouteMapScreen';
import { DayScheduleScreen } from '../screens/schedule/DayScheduleScreen';
import { SelectionScreen } from '../screens/selection/SelectionScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SpreadsheetImportScreen } from '../screens/spreadsheet/SpreadsheetImportScreen';
import { ManageTagsScreen } from '../screens/tags/ManageTagsScreen';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

// No screen is presented as a native modal, because sheets and snackbars would open behind it.
const FORM_OPTIONS: NativeStackNavigationOptions = { animation: 'fade_from_bottom' };
// From iOS 26 the back swipe starts anywhere by default, which conflicts with panning the content.
const PANNABLE_OPTIONS: NativeStackNavigationOptions = { fullScreenGestureEnabled: false };
const VIEWER_OPTIONS: NativeStackNavigationOptions = { ...PANNABLE_OPTIONS, animation: 'fade' };

export function RootNavigator() {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenFocusProvider>{children}</ScreenFocusProvider>}
    >
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Selection" component={SelectionScreen} options={{ animation: 'fade' }} />
      <Stack.Screen name="EventDetail" component={EventDetailScreen} />
      <Stack.Screen name="EventEditor" component={EventEditorScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={VIEWER_OPTIONS} />
      <Stack.Screen
        name="EventCamera"
        component={EventCameraScreen}
        options={{ animation: 'fade' }}
      />
      <Stack.Screen
        name="AttachmentViewer"
        component={AttachmentViewerScreen}
        options={VIEWER_OPTIONS}
      />
      <Stack.Screen name="RouteMap" component={RouteMapScreen} options={PANNABLE_OPTIONS} />
      <Stack.Screen name="DaySchedule" component={DayScheduleScreen} />
      <Stack.Screen name="CopySchedule" component={CopyScheduleScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="Insights" component={InsightsScreen} />
      <Stack.Screen name="Places" component={PlacesScreen} />
      <Stack.Screen name="PlaceVisits" component={PlaceVisitsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="ManageGenres" component={ManageGenresScreen} />
      <Stack.Screen name="ManageTags" component={ManageTagsScreen} />
      <Stack.Screen name="CalendarImport" component={CalendarImportScreen} />
      <Stack.Screen name="SpreadsheetImport" component={SpreadsheetImportScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
