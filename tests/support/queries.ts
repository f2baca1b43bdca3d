// Queries by role and accessible name. They see only the focused screen.
import { screen, within } from '@testing-library/react-native';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}

export function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

export function getAlert(name) {
  return screen.getByRole('alert', { name });
}

export function getStatus(name) {
  return screen.getByRole('status', { name });
}

/** The texts inside `element`, in reading order. */
export function getTexts(element) {
  return within(element)
    .getAllByText(/\S/)
    .map((text) => text.children.join(''));
}

/** The texts of each row that contains `text`. A row is what a screen reader reads as one item. */
export function getRowTexts(text) {
  return screen.getAllByText(text).map((element) => {
    let row = element.parent;
    while (row.type !== 'View' || !row.props.accessible) row = row.parent;
    return getTexts(row);
  });
}

export function getLabels(role, name) {
  return screen
    .getAllByRole(role, { name })
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}
