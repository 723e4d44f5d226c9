import { Pressable, Text, TextInput, View } from 'react-native';

import { Icon } from '../../src/components/Icon';
import { listControlFaults } from './controlFaults';
import { renderComponent } from './renderComponent';

test.each([
  [
    '"Save" has no control role',
    <Pressable>
      <Text>Save</Text>
    </Pressable>,
  ],
  [
    'button has no label',
    <Pressable role="button">
      <Icon name="close" />
    </Pressable>,
  ],
  ['TextInput has no label', <TextInput placeholder="Title" />],
  [
    '"Save" is inside an accessible view',
    <View accessible>
      <Pressable role="button" aria-label="Save" />
    </View>,
  ],
  ['no control is rendered', <Text>Save</Text>],
])('reports the fault: %s', (expectedFault, element) => {
  renderComponent(element);

  expect(listControlFaults()).toEqual([expectedFault]);
});
