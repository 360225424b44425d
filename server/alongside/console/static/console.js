// Enhancements that HTML cannot express. Every page also works without this script.

for (const input of document.querySelectorAll('[data-time-zone]')) {
  input.value = Intl.DateTimeFormat().resolvedOptions().timeZone;
}

for (const button of document.querySelectorAll('[data-print]')) {
  button.hidden = false;
  button.addEventListener('click', () => window.print());
}

// The server refuses an oversized body before it can render a page.
for (const input of document.querySelectorAll('[data-max-bytes]')) {
  input.addEventListener('change', () => {
    const isTooLarge = input.files[0]?.size > Number(input.dataset.maxBytes);
    input.setCustomValidity(isTooLarge ? input.dataset.sizeMessage : '');
    input.reportValidity();
  });
}

// A second submission of an import would replace its report with one that lists only duplicates.
for (const form of document.querySelectorAll('[data-submit-once]')) {
  form.addEventListener('submit', event => {
    if (form.ariaBusy) {
      event.preventDefault();
    }
    form.ariaBusy = 'true';
  });
  window.addEventListener('pageshow', () => {
    form.ariaBusy = null;
  });
}
