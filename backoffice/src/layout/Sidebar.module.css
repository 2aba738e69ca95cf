.link {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: var(--mantine-radius-md);
  color: var(--color-secondary);
  font-size: var(--mantine-font-size-sm);
  font-weight: 700;
}

.link:hover {
  background: var(--color-inset);
}

.link[aria-current='page'] {
  background: var(--color-accentTint);
  color: var(--color-primary);
}
