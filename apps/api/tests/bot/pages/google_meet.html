<!doctype html>
<main></main>
<aside data-message-id="1"></aside>
<template id="start"
  ><button data-next="form">Continue without microphone and camera</button></template
>
<template id="form"
  ><input aria-label="Your name" /> <button data-next="lobby">Ask to join</button></template
>
<template id="lobby">Asking to be let in… <button>Leave call</button></template>
<template id="alone"
  ><div data-participant-id="bot"></div>
  <div data-participant-id="bot"></div
></template>
<template id="call"
  ><div data-participant-id="bot"></div>
  <div data-participant-id="ana"></div
></template>
<template id="removed">You’ve been removed from the meeting</template>
<template id="ended">Your host ended the meeting for everyone</template>
<template id="denied">Someone in the call denied your request to join</template>
<template id="never_admitted">No one responded to your request to join the call</template>
<template id="invalid_link">Check your meeting code</template>
<template id="blocked">You can’t join this video call</template>
<script src="screens.js"></script>
