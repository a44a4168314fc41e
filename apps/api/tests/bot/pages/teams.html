<!doctype html>
<main></main>
<aside data-tid="chat-pane-message"></aside>
<template id="start"><button data-next="devices">Continue on this browser</button></template>
<template id="devices"><button data-next="form">Continue without audio or video</button></template>
<template id="form"
  ><input placeholder="Type your name" /> <button data-next="lobby">Join now</button></template
>
<template id="lobby">Someone will let you in shortly.</template>
<template id="alone"
  ><button id="roster-button">People</button> <button id="hangup-button">Leave</button></template
>
<template id="call"
  ><button id="roster-button">2 People</button> <button id="hangup-button">Leave</button></template
>
<template id="removed">You've been removed from this meeting</template>
<template id="ended">Meeting ended</template>
<template id="denied">Sorry, but you were denied access to the meeting.</template>
<template id="sign_in_required">We need to verify your info before you can join</template>
<template id="blocked">Verify you’re a real person</template>
<script src="screens.js"></script>
