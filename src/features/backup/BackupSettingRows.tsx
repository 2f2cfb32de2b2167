export function BackupSettingRows() {
  return null;
}
