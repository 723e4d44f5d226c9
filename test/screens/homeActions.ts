import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { escapeRegExp } from 'es-toolkit';

import { DEBOUNCE_DELAY_MS } from '../../src/hooks/useDebouncedText';
import { performAction, typeText } from './controls';

export function findCard(title: string) {
  return screen.findByLabelText(new RegExp(`^${escapeRegExp(title)}, `));
}

/** Returns the titles of the rendered cards. No title may contain a comma. */
export function getCardTitles(): string[] {
  return screen
    .queryAllByTestId('event-card')
    .map(card => card.props.accessibilityLabel.split(', ')[0]);
}

export async function expectCardTitles(expectedTitles: string[]): Promise<void> {
  await waitFor(() => expect(getCardTitles()).toEqual(expectedTitles));
}

export async function typeSearch(searchText: string): Promise<void> {
  await typeText('Search events', searchText);
  await performAction(() => jest.advanceTimersByTime(DEBOUNCE_DELAY_MS));
}

/** Reports a drop as DraggableFlatList does. Playwright covers the gesture itself. */
export function dropCard(sourceIndex: number, targetIndex: number): void {
  fireEvent(screen.getByTestId('event-list'), 'dragEnd', { from: sourceIndex, to: targetIndex });
}
