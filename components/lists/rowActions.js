import { TEXT } from '../../locales/en';

export function renameAction(name, onPress) {
  return { icon: 'create-outline', label: TEXT.actions.renameNamed(name), onPress };
}

export function deleteAction(name, onPress) {
  return { icon: 'trash-outline', color: 'danger', label: TEXT.actions.deleteNamed(name), onPress };
}

export function moreAction(name, onPress) {
  return { icon: 'ellipsis-horizontal', label: TEXT.actions.moreFor(name), onPress };
}
