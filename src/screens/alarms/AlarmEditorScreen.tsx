export function AlarmEditorScreen(): null {
  return null;
}
