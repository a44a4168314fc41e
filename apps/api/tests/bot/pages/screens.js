// Each page is a set of <template> screens, written from the adapter's own assumptions about its
// platform. A button with data-next shows that screen.
window.showScreen = (screenId) => {
  const template = document.querySelector(`template#${screenId}`);
  document.querySelector('main').replaceChildren(template.content.cloneNode(true));
};

document.addEventListener('click', ({ target }) => {
  window.submittedName ??= document.querySelector('input')?.value;
  window.showScreen(target.dataset.next);
});

window.showScreen('start');
