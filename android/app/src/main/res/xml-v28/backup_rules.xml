<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11. The file domain holds the database and the photos; nothing else is included. -->
<full-backup-content>
    <include domain="file" path="." requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
