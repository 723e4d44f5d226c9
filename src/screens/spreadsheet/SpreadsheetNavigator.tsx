import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useState } from 'react';

import { useSpreadsheetPreview } from '../../hooks/spreadsheets';
import { useProgress } from '../../hooks/useProgress';
import type { SpreadsheetStackParamList } from '../../navigation/routes';
import { ImportForm } from '../import/ImportForm';
import { ColumnsScreen, type ColumnsScreenProps } from './ColumnsScreen';

export type SpreadsheetNavigatorProps = Pick<
  ColumnsScreenProps,
  'fileName' | 'spreadsheet' | 'encoding' | 'onEncodingChange'
>;

type ScreenProps = NativeStackScreenProps<SpreadsheetStackParamList>;

/** A smaller table is converted so quickly that a progress bar would flicker. */
const MIN_ROW_COUNT_FOR_PROGRESS = 2000;

const Stack = createNativeStackNavigator<SpreadsheetStackParamList>();

/** Holds the column mapping, so that it survives going back from the preview. */
export function SpreadsheetNavigator(props: SpreadsheetNavigatorProps) {
  const { fileName, spreadsheet } = props;
  const [mapping, setMapping] = useState(spreadsheet.suggestedMapping);
  const [progress, reportProgress] = useProgress();
  const query = useSpreadsheetPreview(spreadsheet.table, mapping, reportProgress);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Columns">
        {({ navigation }: ScreenProps) => (
          <ColumnsScreen
            {...props}
            mapping={mapping}
            query={query}
            progress={spreadsheet.table.rows.length < MIN_ROW_COUNT_FOR_PROGRESS ? null : progress}
            onMappingChange={changes => setMapping({ ...mapping, ...changes })}
            onPreview={() => navigation.navigate('Preview')}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name="Preview">
        {({ navigation }: ScreenProps) =>
          query.data && (
            <ImportForm
              fileName={fileName}
              preview={query.data}
              onBack={() => navigation.goBack()}
            />
          )
        }
      </Stack.Screen>
    </Stack.Navigator>
  );
}
