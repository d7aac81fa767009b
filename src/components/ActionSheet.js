import { useRef } from 'react';
import { Platform } from 'react-native';
import ListCard from './ListCard.js';
import ListRow from './ListRow.js';
import Sheet from './Sheet.js';

/** A menu of `actions`, each `{ icon, label, isDestructive, onPress }`. Falsy entries are skipped. */
export default function ActionSheet({ title, actions, isVisible, onClose }) {
  const pendingActionRef = useRef(null);

  function runPendingAction() {
    pendingActionRef.current?.onPress();
    pendingActionRef.current = null;
  }

  function selectAction(action) {
    pendingActionRef.current = action;
    onClose();
    // iOS cannot present a picker or dialog until this modal is gone, and only iOS reports that.
    if (Platform.OS !== 'ios') runPendingAction();
  }

  return (
    <Sheet title={title} isVisible={isVisible} onClose={onClose} onDismiss={runPendingAction}>
      <ListCard>
        {actions.filter(Boolean).map((action) => (
          <ListRow
            key={action.label}
            icon={action.icon}
            title={action.label}
            isDestructive={action.isDestructive}
            trailing={null}
            onPress={() => selectAction(action)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
