<!doctype html>
<main></main>
<aside id="chatconversation"></aside>
<template id="start"
  ><input placeholder="Enter your name" /> <button data-next="lobby">Join meeting</button></template
>
<template id="lobby">Asking to join meeting…</template>
<template id="alone"><video></video></template>
<template id="call"><video></video><video></video></template>
<template id="removed">Ouch! <b>Ana</b> kicked you out of the meeting</template>
<template id="ended">The meeting has been terminated</template>
<template id="denied">Your join request was rejected by a moderator.</template>
<script>
  window.APP = {
    conference: {
      isJoined: () => document.querySelector('video') !== null,
      get membersCount() {
        return document.querySelectorAll('video').length;
      },
    },
  };
</script>
<script src="screens.js"></script>
