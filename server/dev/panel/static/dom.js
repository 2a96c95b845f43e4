export function cloneTemplate(templateId) {
  return document.getElementById(templateId).content.firstElementChild.cloneNode(true);
}

/** Leaves equal text untouched, so that a refresh keeps the user's selection. */
export function setText(element, text) {
  if (element.textContent !== text) {
    element.textContent = text;
  }
}

/** Fills each `data-text` descendant of `element` from `texts`. Values are never parsed as HTML. */
export function fillTexts(element, texts) {
  for (const [name, text] of Object.entries(texts)) {
    setText(element.querySelector(`[data-text="${name}"]`), String(text));
  }
  return element;
}

/** Shows `items` in order, and keeps the element of each known key with its focus and open state. */
export function renderList(container, items, { getKey, createElement, updateElement }) {
  const elements = new Map([...container.children].map((child) => [child.dataset.key, child]));
  items.forEach((item, index) => {
    const key = String(getKey(item));
    const element = elements.get(key) ?? createElement(item);
    elements.delete(key);
    element.dataset.key = key;
    updateElement?.(element, item);
    if (container.children[index] !== element) {
      container.insertBefore(element, container.children[index] ?? null);
    }
  });
  elements.forEach((element) => element.remove());
}

/** The first option of each select is its healthy state. */
export function setSelectValue(select, value) {
  if (select.value !== value) {
    select.value = value;
  }
  select.classList.toggle('has-fault', select.selectedIndex > 0);
}
