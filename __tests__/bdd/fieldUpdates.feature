Feature: Progress updates from the field

  Scenario: 5. Offline update queues
    Given a field officer is offline
    When they add an update with 40% and 2 photos
    Then it shows as queued in the Outbox
    When the phone reconnects
    Then the update becomes submitted within 1 minute

  Scenario: 10. Location denied
    Given a field officer has denied the location permission
    When they add an update
    Then it is saved with location unavailable
    And the Map hides "Near me"
