<!doctype html>
<main></main>
<aside class="chat-container" role="dialog"></aside>
<template id="start"
  ><button data-next="form">Continue without microphone and camera</button></template
>
<template id="form"><input id="input-for-name" /> <button data-next="lobby">Join</button></template>
<template id="lobby">The host will let you in soon.</template>
<template id="audio"
  ><button aria-label="Leave" hidden></button>
  <button data-next="call">Join Audio by Computer</button></template
>
<template id="alone"
  ><footer hidden>
    <span class="footer-button__number-counter">1</span>
    <button aria-label="Leave"></button></footer
></template>
<template id="call"
  ><footer hidden>
    <span class="footer-button__number-counter">2</span>
    <button aria-label="Leave"></button></footer
></template>
<template id="removed">You have been removed</template>
<template id="ended"
  ><div class="zm-modal-body-title">This meeting has been ended by host</div>
  <button aria-label="Leave" hidden></button
></template>
<template id="blocked">Automated bots aren’t allowed to join this meeting</template>
<template id="sign_in_required">Sign in to join this meeting</template>
<template id="invalid_link">This meeting link is invalid</template>
<script src="screens.js"></script>
