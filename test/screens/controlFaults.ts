import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';

type Element = typeof screen.root;

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];

/** An icon is a `Text` too, but its glyph is neither a letter nor a digit. */
const READABLE_TEXT = /[\p{L}\p{N}]/u;

function isTextInput(element: Element): boolean {
  return element.type === 'TextInput';
}

/** `Pressable` gives its host view `onClick`; a pressable `Text` keeps `onPress`. */
function isPressable({ type, props }: Element): boolean {
  return typeof type === 'string' && Boolean(props.onClick ?? props.onPress);
}

function getLabel(control: Element): string {
  const texts = within(control).queryAllByText(READABLE_TEXT);
  const textContent = texts.map(text => text.props.children).join(' ');
  return control.props['aria-label'] ?? control.props.accessibilityLabel ?? textContent;
}

/** VoiceOver treats an `accessible` view as one element, and skips the controls inside it. */
function hasAccessibleAncestor({ parent }: Element): boolean {
  if (!parent) {
    return false;
  }
  const isAccessible = typeof parent.type === 'string' && parent.props.accessible === true;
  return isAccessible || hasAccessibleAncestor(parent);
}

function listFaults(control: Element): string[] {
  const label = getLabel(control);
  const role = control.props.role ?? control.props.accessibilityRole;
  const faults = [];
  if (!READABLE_TEXT.test(label)) {
    faults.push(`${role ?? control.type} has no label`);
  }
  if (!isTextInput(control) && !CONTROL_ROLES.includes(role)) {
    faults.push(`"${label}" has no control role`);
  }
  if (hasAccessibleAncestor(control)) {
    faults.push(`"${label}" is inside an accessible view`);
  }
  return faults;
}

/** Checks each pressable and text input that is not hidden from screen readers. */
export function listControlFaults(): string[] {
  const controls = screen.root
    .findAll(element => isPressable(element) || isTextInput(element))
    .filter(control => !isHiddenFromAccessibility(control));
  return controls.length === 0 ? ['no control is rendered'] : controls.flatMap(listFaults);
}
