import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScreenSubtitleContext } from '../components/common/screenSubtitleContext';
import { AuditFaultsScreen } from '../screens/audit/AuditFaultsScreen';
import { AuditScreen } from '../screens/audit/AuditScreen';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { ComparisonScreen } from '../screens/compare/ComparisonScreen';
import { ComparisonViewScreen } from '../screens/compare/ComparisonViewScreen';
import { ElementDetailScreen } from '../screens/element-detail/ElementDetailScreen';
import { ElementListScreen } from '../screens/element-list/ElementListScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { IdsRunScreen } from '../screens/ids/IdsRunScreen';
import { IdsScreen } from '../screens/ids/IdsScreen';
import { IdsSpecificationScreen } from '../screens/ids/IdsSpecificationScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { NoteDetailScreen } from '../screens/notes/NoteDetailScreen';
import { NoteEditorScreen } from '../screens/notes/NoteEditorScreen';
import { NotesScreen } from '../screens/notes/NotesScreen';
import { QuantitiesScreen } from '../screens/quantities/QuantitiesScreen';
import { QueryScreen } from '../screens/query/QueryScreen';
import { RecordDetailScreen } from '../screens/records/RecordDetailScreen';
import { RecordListScreen } from '../screens/records/RecordListScreen';
import { ScanRoomScreen } from '../screens/room/ScanRoomScreen';
import { SketchRoomScreen } from '../screens/room/SketchRoomScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useLibraryStore } from '../store/libraryStore';
import { ModelTabs } from './ModelTabs';
import { getRouteModelId, type RootStackParams } from './routes';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootStack(): ReactElement {
  return (
    <Stack.Navigator
      // iOS 26 would otherwise go back on a drag anywhere, which turning the 3D view needs.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      screenLayout={({ route, children }) => (
        <ScreenLayout modelId={getRouteModelId(route)}>{children}</ScreenLayout>
      )}
    >
      <Stack.Screen name="Library" component={LibraryScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="ModelTabs" component={ModelTabs} />
      <Stack.Screen name="ElementList" component={ElementListScreen} />
      <Stack.Screen name="ElementDetail" component={ElementDetailScreen} />
      <Stack.Screen name="RecordList" component={RecordListScreen} />
      <Stack.Screen name="RecordDetail" component={RecordDetailScreen} />
      <Stack.Screen name="Query" component={QueryScreen} />
      <Stack.Screen name="Quantities" component={QuantitiesScreen} />
      <Stack.Screen name="Audit" component={AuditScreen} />
      <Stack.Screen name="AuditFaults" component={AuditFaultsScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Compare" component={CompareScreen} />
      <Stack.Screen name="Comparison" component={ComparisonScreen} />
      <Stack.Screen name="ComparisonView" component={ComparisonViewScreen} />
      <Stack.Screen name="Ids" component={IdsScreen} />
      <Stack.Screen name="IdsRun" component={IdsRunScreen} />
      <Stack.Screen name="IdsSpecification" component={IdsSpecificationScreen} />
      <Stack.Screen name="Notes" component={NotesScreen} />
      <Stack.Screen name="NoteDetail" component={NoteDetailScreen} />
      <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
      <Stack.Screen name="ScanRoom" component={ScanRoomScreen} />
      <Stack.Screen name="SketchRoom" component={SketchRoomScreen} />
    </Stack.Navigator>
  );
}

function ScreenLayout({
  modelId,
  children,
}: PropsWithChildren<{ modelId: string | null }>): ReactElement {
  const modelName = useLibraryStore(({ models }) => models.find(({ id }) => id === modelId)?.name);
  return (
    <ScreenSubtitleContext value={modelName ?? null}>
      <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
    </ScreenSubtitleContext>
  );
}
