export function ConfirmSheetHost(): null {
  return null;
}
