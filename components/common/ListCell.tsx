/** On a phone, a list's own cell already reports each time that it moves. */
export const ListCell = undefined;
