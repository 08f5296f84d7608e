import { mdiDotsVertical } from '@mdi/js';
import { IconButton, ListItemIcon, Menu, MenuItem } from '@mui/material';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';

/**
 * `renderButton(buttonProps)` renders the button that opens the menu. An item is
 * `{ label, icon?, isSelected?, onSelect }`.
 */
export function ActionMenu({ items, renderButton }) {
  const [anchorElement, setAnchorElement] = useState(null);
  const isOpen = anchorElement !== null;

  function selectItem(item) {
    setAnchorElement(null);
    item.onSelect();
  }

  return (
    <>
      {renderButton({
        'aria-haspopup': 'menu',
        'aria-expanded': isOpen,
        onClick: (event) => setAnchorElement(event.currentTarget),
      })}
      <Menu open={isOpen} anchorEl={anchorElement} onClose={() => setAnchorElement(null)}>
        {items.map((item, index) => (
          <MenuItem
            key={index}
            selected={item.isSelected}
            aria-current={item.isSelected}
            onClick={() => selectItem(item)}
            sx={{ minWidth: 200, whiteSpace: 'normal' }}
          >
            {item.icon && (
              <ListItemIcon>
                <Icon path={item.icon} />
              </ListItemIcon>
            )}
            {item.label}
          </MenuItem>
        ))}
      </Menu>
    </>
  );
}

export function RowActionMenu({ rowName, items }) {
  const { t } = useTranslation();
  return (
    <ActionMenu
      items={items}
      renderButton={(buttonProps) => (
        <IconButton aria-label={t('common.actionsFor', { name: rowName })} {...buttonProps}>
          <Icon path={mdiDotsVertical} />
        </IconButton>
      )}
    />
  );
}
