.module-title {
  flex: 1 1 200px;
  font-size: 13px;
}

.module-label {
  display: grid;
  grid-auto-flow: column;
  grid-template-rows: auto auto;
  column-gap: 20px;
  padding: 6px 14px;
  border-radius: 12px;
  color: var(--text-secondary);
  font-size: 13px;
}

.module-label dd {
  font-family: var(--monospace);
  user-select: all;
}

.is-unclaimed .module-label {
  background: var(--primary-container);
  color: var(--primary);
}

.is-unclaimed .module-label dd {
  font-size: 17px;
  font-weight: 700;
}

.chip {
  padding: 4px 12px;
  border-radius: 999px;
  background: var(--warning-container);
  color: var(--warning);
  font-size: 13px;
  font-weight: 600;
}

.is-connected .chip {
  background: var(--success-container);
  color: var(--success);
}

#modules {
  container-type: inline-size;
}

.channels {
  display: grid;
  grid-template-columns: repeat(var(--column-count, 2), minmax(0, 1fr));
  gap: 6px;
}

@container (min-width: 520px) {
  .channels {
    --column-count: 4;
  }
}

@container (min-width: 960px) {
  .channels {
    --column-count: 8;
  }
}

.channel {
  display: grid;
  grid-template: 'index state' 'label label' / auto minmax(0, 1fr);
  align-items: center;
  gap: 4px 6px;
  padding: 8px;
  border-radius: 12px;
  background: var(--background);
  font-size: 13px;
  text-align: left;
}

.channel span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.channel-index {
  grid-area: index;
  width: 22px;
  border-radius: 7px;
  background: var(--surface-variant);
  color: var(--text-secondary);
  font-weight: 600;
  line-height: 22px;
  text-align: center;
}

.channel-label {
  grid-area: label;
}

.channel-state {
  grid-area: state;
  color: var(--text-secondary);
}

.channel[aria-checked='true'] {
  background: var(--primary-container);
}

.channel[aria-checked='true'] .channel-index {
  background: var(--primary);
  color: var(--surface);
}

.channel[aria-checked='true'] .channel-state {
  color: var(--primary);
  font-weight: 600;
}

.faults {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px;
  margin-top: 4px;
}

.faults .field {
  flex: 1 1 150px;
}
